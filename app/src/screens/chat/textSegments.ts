import { find as findLinks } from 'linkifyjs';

interface TextSegment {
  text: string;
  url?: string;
}

const WEB_URL = /^https?:\/\//i;

/** Splits `text` into plain segments and web links. A URL with any other scheme stays plain. */
export function splitTextAtLinks(text: string): TextSegment[] {
  const links = findLinks(text, 'url', { defaultProtocol: 'https' }).filter(({ href }) =>
    WEB_URL.test(href),
  );
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, value, href } of links) {
    segments.push({ text: text.slice(offset, start) }, { text: value, url: href });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }];
}
