export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true });

/** Draws a wave across the signature box of the open dialog. */
export async function scribble(page) {
  const { x, y, width, height } = await page
    .getByRole("dialog")
    .getByRole("img")
    .first()
    .boundingBox();
  const along = (i) => [x + width * (0.1 + i / 25), y + height * (0.45 + Math.sin(i * 1.3) / 4)];
  await page.mouse.move(...along(0));
  await page.mouse.down();
  for (let i = 1; i <= 20; i++) await page.mouse.move(...along(i));
  await page.mouse.up();
}
