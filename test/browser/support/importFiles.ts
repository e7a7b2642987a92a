/** Taps the button that opens the file chooser, and picks a file with `content`. */
export async function chooseFile(app, content, buttonName = 'Bring in readings') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(buttonName)]);
  await chooser.setFiles({ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
