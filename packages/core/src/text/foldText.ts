/** Lower-cases `text` and removes its accents. "đ" becomes "d", as does "ð" (U+00D0), which is often typed for it. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đð]/g, 'd');
}
