/**
 * A file of named typed arrays and JSON metadata, little-endian:
 *
 * | Bytes | Content                                                          |
 * | ----- | ---------------------------------------------------------------- |
 * | 4     | The magic number, `FCLT`                                         |
 * | 4     | The header's length in UTF-16 code units                         |
 * | 2n    | The header: JSON in UTF-16                                       |
 * | rest  | The arrays in header order, each aligned to `ALIGNMENT` bytes    |
 */

const MAGIC_NUMBER = 0x544c4346;
const PREFIX_BYTE_LENGTH = 8;
const ALIGNMENT = 4;

const ARRAY_TYPES = { Int8Array, Uint8Array, Int16Array, Uint16Array, Uint32Array, Float32Array };

type ArrayTypeName = keyof typeof ARRAY_TYPES;
type TypedArray = Int8Array | Uint8Array | Int16Array | Uint16Array | Uint32Array | Float32Array;

interface Header {
  fields: Record<string, unknown>;
  arrays: [name: string, typeName: ArrayTypeName, length: number][];
}

function alignOffset(byteOffset: number): number {
  return Math.ceil(byteOffset / ALIGNMENT) * ALIGNMENT;
}

/** Serialises `content`, whose top-level values are typed arrays or JSON values. */
export function encodeContainer(content: object): Uint8Array {
  const header: Header = { fields: {}, arrays: [] };
  const arrays: TypedArray[] = [];
  for (const [name, value] of Object.entries(content)) {
    if (ArrayBuffer.isView(value)) {
      const array = value as TypedArray;
      header.arrays.push([name, array[Symbol.toStringTag], array.length]);
      arrays.push(array);
    } else {
      header.fields[name] = value;
    }
  }
  const headerText = JSON.stringify(header);
  const sections = [
    Uint32Array.of(MAGIC_NUMBER, headerText.length),
    Uint16Array.from({ length: headerText.length }, (_, index) => headerText.charCodeAt(index)),
    ...arrays,
  ];
  const bytes = new Uint8Array(
    sections.reduce((sum, { byteLength }) => sum + alignOffset(byteLength), 0),
  );
  let byteOffset = 0;
  for (const section of sections) {
    bytes.set(new Uint8Array(section.buffer, section.byteOffset, section.byteLength), byteOffset);
    byteOffset += alignOffset(section.byteLength);
  }
  return bytes;
}

/**
 * Returns the content that `encodeContainer` serialised. The arrays are views of `input` unless it
 * is unaligned. Throws if `input` is not a container or is truncated.
 */
export function decodeContainer<Content extends object>(input: Uint8Array): Content {
  const { buffer, byteOffset, byteLength } =
    input.byteOffset % ALIGNMENT === 0 ? input : new Uint8Array(input);
  let sectionOffset = 0;

  function readSection(typeName: ArrayTypeName, length: number): TypedArray {
    const ArrayType = ARRAY_TYPES[typeName];
    const startOffset = sectionOffset;
    sectionOffset += alignOffset(length * ArrayType.BYTES_PER_ELEMENT);
    if (sectionOffset > byteLength) {
      throw new RangeError(
        `Container has byteLength=${byteLength}, expected at least ${sectionOffset}`,
      );
    }
    return new ArrayType(buffer as ArrayBuffer, byteOffset + startOffset, length);
  }

  const [magicNumber, headerLength] = readSection('Uint32Array', PREFIX_BYTE_LENGTH / 4);
  if (magicNumber !== MAGIC_NUMBER) {
    throw new TypeError(`Container has magicNumber=${magicNumber}, expected ${MAGIC_NUMBER}`);
  }
  const { fields, arrays }: Header = JSON.parse(
    String.fromCharCode(...readSection('Uint16Array', headerLength)),
  );
  for (const [name, typeName, length] of arrays) fields[name] = readSection(typeName, length);
  return fields as Content;
}
