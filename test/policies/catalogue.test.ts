import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const names = async (query) => (await server.query(query)).map(({ name }) => name);
const OURS = "from pg_class where relnamespace = 'public'::regnamespace";

test("every table has row-level security", async () => {
  expect(
    await names(`select relname as name ${OURS} and relkind in ('r', 'p') and not relrowsecurity`),
  ).toEqual([]);
});

test("every view runs under its caller's policies", async () => {
  const unsafe = `select relname as name ${OURS} and relkind = 'v' and coalesce(reloptions::text, '') !~ 'security_invoker=(true|on)'`;
  expect(await names(unsafe)).toEqual([]);
});

test("every function that runs as the owner fixes its search path", async () => {
  const unsafe = `select proname as name from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef and coalesce(proconfig::text, '') !~ 'search_path'`;
  expect(await names(unsafe)).toEqual([]);
});

test("the request role cannot bypass the policies", async () => {
  const roles = await server.queryAs(
    null,
    "select rolname, rolsuper, rolbypassrls from pg_roles where rolname = current_user",
  );
  expect(roles).toEqual([{ rolname: "nefes_member", rolsuper: false, rolbypassrls: false }]);
});

test("a query that names no member sees no row of any table", async () => {
  await server.register();
  const readable = await names(
    `select relname as name ${OURS} and relkind = 'r' and has_any_column_privilege('nefes_member', oid, 'select')`,
  );
  expect(readable).toContain("users");
  for (const table of readable) expect(await server.queryAs(null, `select from ${table}`), table).toEqual([]);
});
