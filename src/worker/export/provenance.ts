import { buf as computeCrc32 } from 'crc-32';
import { PROVENANCE } from '../../constants/export';

/** The length of the PNG signature and the IHDR chunk. */
const PNG_HEADER_BYTE_COUNT = 33;

const XMP_PACKET = [
  '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
  '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
  '<rdf:Description rdf:about="" xmlns:xmp="http://ns.adobe.com/xap/1.0/"',
  ' xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"',
  ` xmp:CreatorTool="${PROVENANCE.software}" Iptc4xmpExt:DigitalSourceType="${PROVENANCE.sourceType}"/>`,
  '</rdf:RDF></x:xmpmeta>',
].join('');

/** `content` is the chunk's type followed by its data, in ASCII. */
function createPngChunk(content: string): number[] {
  const body = new TextEncoder().encode(content);
  const encodeUint32 = (value: number): number[] =>
    [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);
  return [...encodeUint32(body.length - 4), ...body, ...encodeUint32(computeCrc32(body))];
}

/** Returns the PNG `file` with text chunks that declare it synthetic. */
export function addPngProvenance(file: Uint8Array): Uint8Array {
  const chunks = [
    `tEXtSoftware\0${PROVENANCE.software}`,
    `tEXtDescription\0${PROVENANCE.description}`,
    `iTXtXML:com.adobe.xmp\0\0\0\0\0${XMP_PACKET}`,
  ].flatMap(createPngChunk);
  const result = new Uint8Array(file.length + chunks.length);
  result.set([...file.subarray(0, PNG_HEADER_BYTE_COUNT), ...chunks]);
  result.set(file.subarray(PNG_HEADER_BYTE_COUNT), PNG_HEADER_BYTE_COUNT + chunks.length);
  return result;
}

/** Returns a GIF comment extension that declares its file synthetic. */
export function createGifProvenance(): Uint8Array {
  const text = new TextEncoder().encode(PROVENANCE.description);
  return Uint8Array.of(0x21, 0xfe, text.length, ...text, 0);
}
