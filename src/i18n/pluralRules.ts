import PluralRules from 'intl-pluralrules/plural-rules';

/** Left alone, the polyfill reads 1003 as "1,003", and gets Arabic wrong from there up. */
class UngroupedPluralRules extends PluralRules {
  constructor(language: string, options?: Intl.PluralRulesOptions) {
    super(language, { ...options, useGrouping: false });
  }
}

/**
 * Hermes has no `Intl.PluralRules`, and without it i18next picks wrong plural forms in silence.
 * This also replaces Node's and a browser's, so that tests and the preview see what a phone does.
 */
export function providePluralRules(): void {
  Object.assign(Intl, { PluralRules: UngroupedPluralRules });
}
