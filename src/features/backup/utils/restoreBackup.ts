import { newId } from '@/page/model/ids';
import {
    discardStaged,
    mergeStaged,
    narrowStaged,
    placeStagedMedia,
    replaceWithStaged,
    type Selection,
} from '@/services/database/dump';
import { sweepMedia, withMediaHeld } from '@/services/database/mediaSweep';
import type { Notebook } from '@/services/database/notebooks';
import { loadSettings } from '@/services/database/settings';
import {
    childPath,
    fileName,
    listFiles,
    MEDIA_FOLDER,
    mediaPath,
    moveFile,
    releasePicked,
    inLanes,
    withTempFolder,
    type PickedDocument,
    type StoredPath,
} from '@/services/files';
import { finishOpenWork } from './finishOpenWork';
import { CancelledError, type Job } from './Job';
import { restoredName } from './restoredName';
import { stageBackup } from './stageBackup';

export interface RestorePlan {
    readonly mode: 'replace' | 'merge';
    readonly selection: Selection;
}

export interface RestoredBackup extends RestorePlan {
    readonly notebooks: readonly Notebook[];
}

/** Shown what a sound backup holds. No plan leaves the library alone. */
export type ChoosePlan = (notebooks: readonly Notebook[]) => Promise<RestorePlan | undefined>;

/** Moves the staged rows' files in beside the library's. None is overwritten, so none is at risk. */
async function placeMedia({ mode }: RestorePlan, folder: StoredPath, job: Job): Promise<void> {
    const unpacked = new Set(await listFiles(folder));
    // Names are unique across folders and case, as a flat archive and iOS need them to be.
    const taken = new Set(
        (await listFiles(MEDIA_FOLDER)).map((file) => fileName(file).toLowerCase()),
    );
    const places = await placeStagedMedia((path) => {
        const name = fileName(path);
        // A row that comes without its file may have the library's, unless that keeps its owner.
        const clashes = taken.has(name.toLowerCase()) && (unpacked.has(name) || mode === 'merge');
        return clashes ? path.replace(/\/[^.]+/, `/${newId()}`) : path;
    });
    await inLanes(
        [...places].filter(([path]) => unpacked.has(fileName(path))),
        ([path, place]) => moveFile(childPath(folder, fileName(path)), mediaPath(place)),
        job.advance,
    );
}

async function adopt(plan: RestorePlan, folder: StoredPath, job: Job): Promise<void> {
    job.begin('placing');
    await narrowStaged(plan.selection);
    await placeMedia(plan, folder, job);
    job.begin('switching');
    await (plan.mode === 'merge' ? mergeStaged(restoredName) : replaceWithStaged());
    await loadSettings();
}

/** Until its one transaction commits the library is wholly the old one, and then wholly the new. */
export async function restoreBackup(
    picked: PickedDocument,
    job: Job,
    choose: ChoosePlan,
): Promise<RestoredBackup> {
    try {
        return await withTempFolder(async (folder) => {
            const notebooks = await stageBackup(picked, folder, job).finally(() =>
                releasePicked(picked.uri),
            );
            const plan = await choose(notebooks);
            if (!plan) throw new CancelledError();
            await finishOpenWork();
            try {
                await withMediaHeld(() => adopt(plan, folder, job));
            } finally {
                // Removes the files of whichever library lost. Launch does it again.
                await sweepMedia().catch(() => undefined);
            }
            return { ...plan, notebooks };
        });
    } finally {
        await discardStaged();
    }
}
