const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
/** too_many_connections, admin_shutdown, crash_shutdown and cannot_connect_now. */
const UNAVAILABLE_SQLSTATES = ['53300', '57P01', '57P02', '57P03'];
/** pg sets no `code` on the connection errors that it creates itself. */
const PG_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** True when PostgreSQL or another service could not be reached, so that a later attempt can succeed. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message }: NodeJS.ErrnoException = error;
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_SYSCALLS.includes(syscall) ||
    UNAVAILABLE_SQLSTATES.includes(code) ||
    PG_MESSAGE_PATTERN.test(message)
  );
}
