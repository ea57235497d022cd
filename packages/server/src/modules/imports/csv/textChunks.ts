import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { DecodeStream } from 'encoding-sniffer';

/** The longest byte-order mark. Reading no further keeps the decoder from looking for an HTML charset. */
const BOM_BYTE_COUNT = 3;

export interface TextChunk {
  /** Every line end is `\n`. */
  text: string;
  /** The bytes of the file that have been read so far. */
  byteOffset: number;
}

/** Decodes a file by its byte-order mark, or as UTF-8. An invalid byte becomes U+FFFD. The last chunk ends a line. */
export async function* readTextChunks(filePath: string): AsyncGenerator<TextChunk, void> {
  const bytes = createReadStream(filePath);
  const decoder = new DecodeStream({ defaultEncoding: 'utf-8', maxBytes: BOM_BYTE_COUNT });
  // A read error destroys `decoder`, so the loop below throws it.
  pipeline(bytes, decoder, () => undefined);

  let isAfterCarriageReturn = false;
  for await (const decodedText of decoder as AsyncIterable<string>) {
    // A chunk boundary can split a CRLF.
    const text = isAfterCarriageReturn ? decodedText.replace(/^\n/, '') : decodedText;
    isAfterCarriageReturn = decodedText.endsWith('\r');
    yield { text: text.replace(/\r\n?/g, '\n'), byteOffset: bytes.bytesRead };
  }
  yield { text: '\n', byteOffset: bytes.bytesRead };
}
