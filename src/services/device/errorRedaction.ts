const ERROR_NAME_PATTERN = /^[A-Za-z]*Error$/;
/** An identifier such as `ERR_NETWORK` or `plan_required`. */
const ERROR_CODE_PATTERN = /^[A-Za-z]+(_[A-Za-z]+)+$/;
/** Such as `    at runCycle (address at index.android.bundle:1:2345)`. */
const STACK_FRAME_PATTERN = /^ {4}at [\w$.?<> ]+ \((native|.+:\d+:\d+)\)$/;

function listErrorDetails(error: Error): string[] {
  const { code, status }: Error & { code?: unknown; status?: unknown } = error;
  const details = [];
  if (typeof code === 'string' && ERROR_CODE_PATTERN.test(code)) details.push(`code=${code}`);
  if (typeof status === 'number') details.push(`status=${status}`);
  return details;
}

function listStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, which can span several lines.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a new error with only the name, code, HTTP status and stack frames of `thrownValue`.
 * Any message can quote contact data, as a JSON parser's does, so none is kept.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) return new Error(`non-error value thrown: type=${typeof thrownValue}`);
  const name = ERROR_NAME_PATTERN.test(thrownValue.name) ? thrownValue.name : 'Error';
  const redactedError = new Error([name, ...listErrorDetails(thrownValue)].join(' '));
  redactedError.stack = [redactedError.message, ...listStackFrames(thrownValue)].join('\n');
  return redactedError;
}
