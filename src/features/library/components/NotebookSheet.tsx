import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Block, Label, NameForm, openSheet, showFailure, Tappable } from '@/components';
import { ensureAllowed } from '@/features/pro';
import { t } from '@/i18n';
import { createNotebook, readNotebooks, reviseNotebook } from '@/services/database/notebooks';
import type { Notebook } from '@/services/database/folder';
import {
    COVER_COLOURS,
    COVER_TOKENS,
    coverToken,
    ON_COVER,
    type CoverToken,
} from '@/theme/colours';

interface Draft {
    name?: string;
    colour: CoverToken;
    save(name: string, colour: CoverToken): Promise<void>;
}

function NotebookForm({ draft, close }: { draft: Draft; close(): void }): ReactNode {
    const [colour, setColour] = useState(draft.colour);
    return (
        <NameForm initial={draft.name} close={close} save={(name) => draft.save(name, colour)}>
            <Block gap="xs">
                <Label variant="detailStrong" color="quiet">
                    {t('library.colour')}
                </Label>
                <Block flexDirection="row" flexWrap="wrap">
                    {COVER_TOKENS.map((token) => (
                        <Tappable
                            key={token}
                            label={t(`library.cover.${token}`)}
                            selected={token === colour}
                            justifyContent="center"
                            alignItems="center"
                            onPress={() => setColour(token)}
                        >
                            <Block
                                width={34}
                                height={34}
                                alignItems="center"
                                justifyContent="center"
                                borderRadius="pill"
                                style={{ backgroundColor: COVER_COLOURS[token] }}
                            >
                                {token === colour && (
                                    <Check aria-hidden color={ON_COVER} size={18} />
                                )}
                            </Block>
                        </Tappable>
                    ))}
                </Block>
            </Block>
        </NameForm>
    );
}

/** Resolves when the sheet has closed. */
function editDraft(title: string, draft: Draft): Promise<void> {
    return new Promise((onClose) => {
        openSheet({
            title,
            onClose,
            content: (close) => <NotebookForm draft={draft} close={close} />,
        });
    });
}

export function openNotebookSheet({ id, name, colour }: Notebook): Promise<void> {
    return editDraft(t('library.rename.notebook'), {
        name,
        colour: coverToken(colour),
        save: (...revised) => reviseNotebook(id, ...revised),
    });
}

async function askForNotebook(): Promise<boolean> {
    const existing = await readNotebooks().catch(() => showFailure(t('common.notLoaded')));
    if (!existing || !(await ensureAllowed({ kind: 'notebooks', count: existing.length + 1 })))
        return false;

    let created = false;
    await editDraft(t('library.newNotebook'), {
        colour: COVER_TOKENS[existing.length % COVER_TOKENS.length]!,
        async save(name, colour) {
            await createNotebook(name, colour);
            created = true;
        },
    });
    return created;
}

let asking: Promise<boolean> | undefined;

/**
 * Asks for a new notebook's name, or offers Pro at the limit, and resolves with whether one was
 * made. A double tap shares one sheet, since two could each pass the limit.
 */
export function startNewNotebook(): Promise<boolean> {
    asking ??= askForNotebook().finally(() => (asking = undefined));
    return asking;
}
