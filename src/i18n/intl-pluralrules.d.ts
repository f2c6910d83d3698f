declare module 'intl-pluralrules/plural-rules' {
  /** The options go on to an `Intl.NumberFormat`, whose text the rules then read. */
  export default class PluralRules extends Intl.PluralRules {
    constructor(language: string, options: Intl.PluralRulesOptions & { useGrouping: boolean });
  }
}
