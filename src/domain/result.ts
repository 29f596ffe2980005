/** `message` is shown to the user. */
export interface Failure {
  ok: false;
  message: string;
}

export type Result<Value> = { ok: true; value: Value } | Failure;

export const createSuccess = <Value>(value: Value): Result<Value> => ({ ok: true, value });

export const createFailure = (message: string): Failure => ({ ok: false, message });
