import { configureContext, test as baseTest } from "./fixtures.mjs";

/** Like the `test` of fixtures.mjs, with `secondPage`: another phone, with storage of its own. */
export const test = baseTest.extend({
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    await configureContext(context);
    await provide(await context.newPage());
    await context.close();
  },
});
