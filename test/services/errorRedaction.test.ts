import { redactError } from '@/services/device/errorRedaction';

const STACK_FRAME = '    at runCycle (address at index.android.bundle:1:2345)';

it('replaces the message with the name, the code and the HTTP status', () => {
  const error = Object.assign(new Error('Marc Delorme'), {
    name: 'AxiosError',
    code: 'ERR_BAD_RESPONSE',
    status: 500,
  });

  expect(redactError(error).message).toBe('AxiosError code=ERR_BAD_RESPONSE status=500');
});

it('keeps only the frames of a stack whose message looks like a frame', () => {
  const error = new SyntaxError('Call Marc\n    at home (Lyon 9:30:00)');
  error.stack = `SyntaxError: ${error.message}\n${STACK_FRAME}`;

  expect(redactError(error).stack).toBe(`SyntaxError\n${STACK_FRAME}`);
});

it('drops a name and a code that are not identifiers', () => {
  const error = Object.assign(new Error(), { name: 'Marc', code: '+33612345678' });

  expect(redactError(error).message).toBe('Error');
});

it('drops the cause', () => {
  expect(redactError(new Error('failed', { cause: 'Marc Delorme' })).cause).toBeUndefined();
});

it('keeps only the type of a thrown value that is not an error', () => {
  expect(redactError('Marc Delorme').message).toBe('non-error value thrown: type=string');
});
