function getDatabaseName(rootDirectory) {
  jest.resetModules();
  jest.doMock("../paths", () => ({ ROOT_DIRECTORY: rootDirectory }));
  return jest.requireActual("../development-state").DEVELOPMENT_DATABASE;
}

test("two checkouts use different databases", () => {
  expect(getDatabaseName("/first/raseed")).not.toBe(
    getDatabaseName("/second/raseed"),
  );
});

test("a checkout uses the same database on every run", () => {
  expect(getDatabaseName("/first/raseed")).toBe(
    getDatabaseName("/first/raseed"),
  );
});
