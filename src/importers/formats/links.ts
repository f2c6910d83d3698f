/** Whether a link's own text says where it leads. */
export function showsAddress(text: string, address: string): boolean {
  return text.includes(address.replace(/^(?:https?:\/\/|mailto:|tel:)|\/$/g, ''));
}
