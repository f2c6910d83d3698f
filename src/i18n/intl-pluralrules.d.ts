declare module 'intl-pluralrules/plural-rules' {
  /** The options go on to an `Intl.NumberFormat`, whose text the rules then read. */
  export default class PluralRules {
    constructor(language: string, options: Intl.PluralRulesOptions & { useGrouping: boolean });
    select(count: number): Intl.LDMLPluralRule;
  }
}
