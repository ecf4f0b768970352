/** A rejected native promise reaches JavaScript as an Error with a `code`. */
export const nativeError = (code: string, message = code) => Object.assign(new Error(message), { code });
