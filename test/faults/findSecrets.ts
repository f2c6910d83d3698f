/** How a text looks inside a longer base64 string, at each of the three offsets that it can have. */
function base64FormsOf(text: string) {
  return [0, 1, 2].flatMap((offset) => {
    const bytes = Buffer.from(text).subarray(offset);
    const wholeGroups = bytes.subarray(0, bytes.length - (bytes.length % 3));
    return [wholeGroups.toString('base64'), wholeGroups.toString('base64url')];
  });
}

function formsOf(text: string) {
  return [
    text,
    encodeURIComponent(text),
    Buffer.from(text).toString('hex'),
    ...base64FormsOf(text),
  ];
}

/** The names of the secrets that the text holds, in any case: as they are, or in hex or base64. */
export function findSecrets(secrets: Record<string, string>, text: string) {
  const lowerCase = text.toLowerCase();
  return Object.keys(secrets).filter((name) =>
    formsOf(secrets[name]).some((form) => lowerCase.includes(form.toLowerCase())),
  );
}
