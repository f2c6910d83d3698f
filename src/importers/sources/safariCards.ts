import { fieldsIn, nodes, text, type Node } from '../formats/json';
import { sourceField, type Export, type SourceItem } from '../sourceItem';

/** The file's name is in the user's language, so only its content tells. */
export function isSafariCards(json: Node): boolean {
  return Array.isArray(json.payment_cards);
}

export function readSafariCards(file: Node): Export {
  const items = nodes(file.payment_cards).map((card) => () => toSourceItem(card));
  return { source: 'Safari', items };
}

function toSourceItem(card: Node): SourceItem {
  const {
    card_name: name,
    card_expiration_month: month,
    card_expiration_year: year,
    card_last_used_time_usec: lastUsed,
    ...others
  } = card;
  return {
    title: text(name),
    template: 'card',
    fields: [
      sourceField('Expiry month', text(month)),
      sourceField('Expiry year', text(year)),
      ...fieldsIn(others),
    ],
  };
}
