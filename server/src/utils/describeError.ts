export interface ErrorDescription {
  name: string;
  code?: string;
  frames?: string[];
  cause?: ErrorDescription;
}

/** An error's kind and place, for a log. The message is left out: it can quote a caller's input. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  const cause = error.cause ?? ('original' in error ? error.original : undefined);
  return {
    name: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .match(/(?<=^ +at ).+/gm)
      ?.slice(0, 5),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}
