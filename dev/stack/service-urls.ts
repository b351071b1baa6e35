import { SetupError } from "./setup-error";

const PERCENT_ENCODING_HINT =
  "Percent-encode the password: @ is %40, / is %2F, % is %25, # is %23 and ? is %3F.";

// An unencoded `@` or `/` in a password moves the host, and parsers disagree on where to.
const MISPLACED_AT_SIGN = /:\/\/[^?]*[@/#][^?]*@/;
const INVALID_PERCENT_ESCAPE = /%(?![0-9a-f]{2})/i;

function isValidUrl(url: string, schemePattern: RegExp): boolean {
  return (
    schemePattern.test(url) &&
    URL.canParse(url) &&
    !MISPLACED_AT_SIGN.test(url) &&
    !INVALID_PERCENT_ESCAPE.test(url)
  );
}

/** Validates DATABASE_URL here, because psql's own errors quote the password. */
export function getPostgresUrl(): string {
  const url = process.env.DATABASE_URL || "postgresql:///postgres";
  if (isValidUrl(url, /^postgres(ql)?:\/\//)) return url;
  throw new SetupError(
    `DATABASE_URL is not in the form postgresql://USER:PASSWORD@localhost/postgres. ${PERCENT_ENCODING_HINT}`,
  );
}

export function getRedisUrl(): string {
  const url = process.env.REDIS_URL || "redis://localhost:6379/0";
  if (isValidUrl(url, /^rediss?:\/\//)) return url;
  throw new SetupError(
    `REDIS_URL is not in the form redis://[:PASSWORD@]localhost:6379/0. ${PERCENT_ENCODING_HINT}`,
  );
}
