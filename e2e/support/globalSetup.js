/** Builds the preview's bundle once, so that no test's timeout includes the build. */
export default async function buildBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath.replaceAll("&amp;", "&"), baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status=${response.status}: ${body}`);
}
