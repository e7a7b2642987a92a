/** Starts on the empty targets page, and resolves once the limits are stored. */
export async function enterTargets(app, [lower, preprandialUpper, postprandialUpper]) {
  await app.tap('Enter targets');
  await app.typeOnKeypad(lower);
  await app.tap('Next');
  await app.typeOnKeypad(preprandialUpper);
  await app.tap('Next');
  await app.typeOnKeypad(postprandialUpper);
  await app.tap('Save');
  await app.getButton('Remove targets').waitFor();
}
