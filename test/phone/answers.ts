/** What a native module gives for a call that it never answers. */
export const noAnswer = () => new Promise<never>(() => {});

/** An error as Expo's modules throw it. */
export const codedError = (code: string) => Object.assign(new Error(code), { code });
