let printFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which can save a PDF, for a self-contained HTML document. */
export function printDocument(title: string, html: string): void {
  // Some browsers return from `print` before they have read the frame, so it stays until the next.
  printFrame?.remove();
  const frame = document.createElement('iframe');
  frame.title = title;
  frame.srcdoc = html;
  frame.className = 'invisible absolute size-0';
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
  printFrame = frame;
}
