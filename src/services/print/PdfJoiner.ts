import {
    concatTransformationMatrix,
    PDFContext,
    PDFHexString,
    PDFObjectCopier,
    PDFRef,
    typedArrayFor as latin1,
    type PDFDocument,
    type PDFObject,
    type PDFPage,
} from '@cantoo/pdf-lib';
import { joinBytes, type Append } from '@/services/files';
import { SQUARE, type PageSize } from './types';

const CATALOG = PDFRef.of(1);
const PAGE_TREE = PDFRef.of(2);
const INFO = PDFRef.of(3);

function bytesOf(object: PDFObject): Uint8Array {
    const bytes = new Uint8Array(object.sizeInBytes());
    object.copyBytesInto(bytes, 0);
    return bytes;
}

/** A page of `size` that is filled by the square at the top of a printed sheet. */
function pageFrom(sheet: PDFPage, { width, height }: PageSize, context: PDFContext): PDFRef {
    const { Contents, Resources } = sheet.node.normalizedEntries();
    const copier = PDFObjectCopier.for(sheet.doc.context, context);
    const scaleY = height / SQUARE;
    const shiftY = height - sheet.getHeight() * scaleY;
    const stretch = concatTransformationMatrix(width / SQUARE, 0, 0, scaleY, 0, shiftY);
    const page = context.obj({
        Type: 'Page',
        Parent: PAGE_TREE,
        MediaBox: [0, 0, width, height],
        Resources: copier.copy(Resources),
        Contents: [
            context.register(context.stream(stretch.toString())),
            ...copier.copy(Contents!).asArray(),
        ],
    });
    return context.register(page);
}

/**
 * Joins printed batches into one PDF, writing each out as it comes. pdf-lib's own `save` would
 * hold the whole document in memory, twice.
 */
export class PdfJoiner {
    private readonly pages: PDFRef[] = [];
    /** Where each object starts in the file, by its number. */
    private readonly offsets: number[] = [];
    private lastObjectNumber = INFO.objectNumber;
    private length = 0;

    constructor(private readonly append: Append) {}

    begin(): Promise<void> {
        return this.write(latin1('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n'));
    }

    /** Takes a sheet for each size. A blank sheet that a printer adds after those is left out. */
    async add(batch: PDFDocument, sizes: readonly PageSize[]): Promise<void> {
        const context = PDFContext.create();
        context.largestObjectNumber = this.lastObjectNumber;
        sizes.forEach((size, i) => this.pages.push(pageFrom(batch.getPage(i), size, context)));
        this.lastObjectNumber = context.largestObjectNumber;
        await this.writeObjects(context);
    }

    async end(title: string): Promise<void> {
        const context = PDFContext.create();
        const tree = { Type: 'Pages', Kids: this.pages, Count: this.pages.length };
        context.assign(CATALOG, context.obj({ Type: 'Catalog', Pages: PAGE_TREE }));
        context.assign(PAGE_TREE, context.obj(tree));
        context.assign(INFO, context.obj({ Title: PDFHexString.fromText(title) }));
        await this.writeObjects(context);

        const size = this.lastObjectNumber + 1;
        const entries = Array.from({ length: size }, (_, number) => {
            const offset = this.offsets[number];
            return offset ? `${String(offset).padStart(10, '0')} 00000 n ` : '0000000000 65535 f ';
        });
        const trailer = context.obj({ Size: size, Root: CATALOG, Info: INFO });
        const lines = ['xref', `0 ${size}`, ...entries, 'trailer', trailer, 'startxref'];
        await this.write(latin1([...lines, this.length, '%%EOF\n'].join('\n')));
    }

    private async writeObjects(context: PDFContext): Promise<void> {
        const parts: Uint8Array[] = [];
        let offset = this.length;
        for (const [{ objectNumber }, object] of context.enumerateIndirectObjects()) {
            this.offsets[objectNumber] = offset;
            const head = latin1(`${objectNumber} 0 obj\n`);
            for (const part of [head, bytesOf(object), latin1('\nendobj\n')]) {
                parts.push(part);
                offset += part.length;
            }
        }
        await this.write(joinBytes(parts));
    }

    private write(bytes: Uint8Array): Promise<void> {
        this.length += bytes.length;
        return this.append(bytes);
    }
}
