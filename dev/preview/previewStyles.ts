/** A multiline input grows with its text on a phone; a browser's textarea needs CSS for that. */
export function applyPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
