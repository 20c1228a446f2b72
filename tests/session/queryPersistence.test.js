import { MAX_CACHE_BYTE_COUNT, serializeCache } from "../../api/queryPersistence";

function createQuery(name, state, meta) {
  return { queryKey: [name], meta, state: { status: "success", dataUpdatedAt: 1, ...state } };
}

const serializeQueries = (queries) => serializeCache({ clientState: { queries } });
const storeQueries = (queries) => JSON.parse(serializeQueries(queries)).clientState.queries;

function createLargeQueries() {
  const data = "산책".repeat(10_000);
  return Array.from({ length: 100 }, (_, index) =>
    createQuery(`query-${index}`, { data, dataUpdatedAt: 100 + index })
  );
}

test("a list of 3,650 entries is stored as its first four pages", () => {
  const pages = Array.from({ length: 122 }, (_, index) => ({ results: [index] }));

  const [query] = storeQueries([createQuery("entries", { data: { pages, pageParams: pages } })]);

  expect(query.state.data.pages).toEqual(pages.slice(0, 4));
});

test("the stored cache stays within its limit in bytes", () => {
  const byteCount = Buffer.byteLength(serializeQueries(createLargeQueries()));

  expect(byteCount).toBeLessThan(MAX_CACHE_BYTE_COUNT);
});

test("an old essential query is kept before newer ones", () => {
  const essentialQuery = createQuery("me", { data: {} }, { isEssential: true });

  const queries = storeQueries([...createLargeQueries(), essentialQuery]);

  expect(queries.map((query) => query.queryKey[0])).toContain("me");
});

test("data whose refetch failed is stored as a success", () => {
  const [query] = storeQueries([createQuery("me", { data: {}, status: "error", error: {} })]);

  expect(query.state).toMatchObject({ status: "success", error: null });
});
