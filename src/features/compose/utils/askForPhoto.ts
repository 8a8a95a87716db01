import { askToConfirm, showFailure } from '@/components';
import { t } from '@/i18n';
import { createElement, type PageElement } from '@/page/model/element';
import type { NoteDocument } from '@/page/model/NoteDocument';
import type { PageView } from '@/page/stage/pageView';
import { frameAround, frameWithin } from '@/page/tools/frames';
import {
    NotAPictureError,
    pickPhoto,
    pickPhotoFile,
    storePhoto,
    type PickedPhoto,
} from '@/services/photos';

/** The most of a page's width and height that a new photo takes. */
const PAGE_SHARE = { width: 0.6, height: 0.4 };

async function choosePhoto(): Promise<PickedPhoto | null> {
    const picked = await pickPhoto();
    if (picked !== 'denied') return picked;
    const usesFiles = await askToConfirm({
        title: t('compose.photo.deniedTitle'),
        message: t('compose.photo.deniedMessage'),
        action: t('compose.photo.chooseFile'),
    });
    return usesFiles ? pickPhotoFile() : null;
}

/** Asks for a photo and stores it. Gives an element for the middle of the view, or else null. */
export async function askForPhoto(
    document: NoteDocument,
    view: PageView,
): Promise<PageElement | null> {
    try {
        const picked = await choosePhoto();
        if (!picked) return null;
        const { filePath, width, height } = await storePhoto(picked);
        const { page, at } = view.focus();
        const { elements } = await document.load(page.id);
        const scale = Math.min(
            (page.width * PAGE_SHARE.width) / width,
            (page.height * PAGE_SHARE.height) / height,
            1,
        );
        const frame = frameWithin(
            frameAround(at, { width: width * scale, height: height * scale }),
            page,
        );
        return createElement({ type: 'image', payload: { filePath } }, page.id, frame, elements);
    } catch (error) {
        showFailure(
            t(`compose.photo.${error instanceof NotAPictureError ? 'notAPicture' : 'notStored'}`),
        );
        return null;
    }
}
