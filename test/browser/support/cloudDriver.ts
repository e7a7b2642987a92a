/** Calls a method of the cloud stand-in. */
export function callCloud(page, methodName, argument?) {
  return page.evaluate(
    ([name, value]) => globalThis.tallydropDev.cloud[name](value),
    [methodName, argument],
  );
}

export function switchCloudAccount(page) {
  return page.evaluate(() => globalThis.tallydropDev.cloud.directory.switchAccount());
}
