import fc from 'fast-check';
import { disk } from '../standIns/expo-sqlite';
import { storage } from '../standIns/expo-file-system';

const CHANGES_THE_DISK = /^\s*(INSERT|UPDATE|DELETE|REPLACE|COMMIT)/;

/** A student who does things at random, and remembers what the library should now hold. */
export class Monkey {
    /** The running app's functions. */
    app;
    /** An earlier backup, with what it should restore. */
    backup = null;
    faults = 0;
    expected = {
        /** Notebooks, sections and notes by id, each as `{ kind, parentId, name }`. */
        items: {},
        /** Each note's pages in order, as `[id, digest of the content]`. */
        pages: {},
        /** Each note's tags, in lower case. */
        tags: {},
        seconds: 0,
    };

    constructor(seed) {
        this.dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 100_000 });
    }

    below(limit) {
        return this.dice.pop() % limit;
    }

    pick(choices) {
        return choices[this.below(choices.length || 1)];
    }

    idsOf(...kinds) {
        const { items } = this.expected;
        return Object.keys(items).filter((id) => kinds.includes(items[id].kind));
    }

    /** An item and the folders that hold it, up to its notebook. */
    lineage(id) {
        return id ? [id, ...this.lineage(this.expected.items[id].parentId)] : [];
    }

    placeIn(folderId) {
        const notebookId = this.lineage(folderId).at(-1);
        return { notebookId, sectionId: folderId === notebookId ? null : folderId };
    }

    /** Lets `good` writes through, to the database or to files, and then fails `bad` of them. */
    breakDisk(good, bad) {
        const write = () => {
            if (good-- > 0 || bad-- <= 0) return;
            this.faults++;
            throw new Error('The disk is full');
        };
        disk.onStatement = (statement) => CHANGES_THE_DISK.test(statement) && write();
        storage.onChange = write;
    }

    mendDisk() {
        this.breakDisk(0, 0);
    }

    /** Whether `work` succeeded. Only a broken disk may make it fail. */
    async tries(work) {
        const before = this.faults;
        try {
            await work();
            return true;
        } catch (error) {
            if (this.faults === before) throw error;
            return false;
        }
    }
}
