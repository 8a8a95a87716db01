import { showToast } from '@/components';
import { t } from '@/i18n';
import { pageIdOf, type Edit } from '@/page/model/edit';
import { paperFormat, type Page, type PageFormat } from '@/page/model/page';
import { deletePage, insertPages } from '@/page/model/pageEdits';
import type { Session } from './Session';

export function insertAndShow(session: Session, at: number, formats: readonly PageFormat[]): void {
    if (formats.length === 0) return;
    const { document } = session;
    document.commit(insertPages(document.pages, at, formats));
    session.turnTo(document.pages[at]!);
}

/** The new page has the paper of its neighbour. */
export function insertPaper(session: Session, at: number): void {
    const neighbour = session.document.pages[Math.max(0, at - 1)]!;
    insertAndShow(session, at, [paperFormat(neighbour.paperStyle)]);
}

export async function removePage({ document }: Session, { id }: Page): Promise<void> {
    const content = await document.load(id);
    const page = document.page(id);
    if (!page || document.pages.length === 1) return;
    document.commit(deletePage(document.pages, page, content));
    showToast(t('editor.pageDeleted'));
}

/** Brings into view a page that undo or redo changed out of sight. */
export function showChange({ document, engine }: Session, edit: Edit | undefined): void {
    const change = edit?.find(({ kind, before }) => kind !== 'page' || !before);
    const page = change && document.page(pageIdOf(change));
    if (page && !engine.isInView(page.id)) engine.showPage(page.id);
}
