import { getPostgresUrl, getRedisUrl } from "../service-urls";

function setVariable(name, value) {
  jest.replaceProperty(process, "env", { ...process.env, [name]: value });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  "postgresql:///postgres",
  "postgres://raseed:secret@localhost:5544/postgres",
  "postgresql://raseed:p%40ss%2Fw%25rd@localhost/postgres",
  "postgresql://localhost/postgres?user=sara@example.com",
])("accepts DATABASE_URL %s", (url) => {
  setVariable("DATABASE_URL", url);

  expect(getPostgresUrl()).toBe(url);
});

test.each(["p@ss", "pa/ss", "12/34", "pa%ss", "pa#ss", "pa?ss"])(
  "asks to percent-encode the password %s",
  (password) => {
    setVariable("DATABASE_URL", `postgresql://sara:${password}@localhost/db`);

    expect(getPostgresUrl).toThrow("Percent-encode the password");
  },
);

test("treats an empty DATABASE_URL as unset", () => {
  setVariable("DATABASE_URL", "");

  expect(getPostgresUrl()).toBe("postgresql:///postgres");
});

test("names REDIS_URL when it has no scheme", () => {
  setVariable("REDIS_URL", "127.0.0.1:6379");

  expect(getRedisUrl).toThrow("REDIS_URL is not in the form");
});
