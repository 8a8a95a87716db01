import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Block, Label } from '@/components';
import { t } from '@/i18n';
import { useNoteTroubles } from '@/services/pages';
import { usePages } from '../hooks/usePages';
import type { Session } from '../utils/Session';

/** Lasting notices. They lie over the page, so that it doesn't move under the pen. */
export function Troubles({ session }: { session: Session }): ReactNode {
    const { unsaved, damaged } = useNoteTroubles();
    const { pages, index } = usePages(session);
    const cause = useStore(session.state, ({ problems }) => problems[pages[index]!.id]);
    const messages = [
        unsaved.length > 0 && t('editor.notSaved'),
        damaged.includes(session.document.noteId) && t('editor.damaged'),
        cause !== undefined && t('editor.notDrawn', { cause }),
    ].filter((message) => message !== false);
    return (
        <Block
            position="absolute"
            top={8}
            left={8}
            right={8}
            gap="xs"
            alignItems="center"
            pointerEvents="none"
        >
            {messages.map((message) => (
                <Block
                    key={message}
                    role="alert"
                    padding="s"
                    paddingHorizontal="m"
                    borderRadius="l"
                    borderWidth={1}
                    borderColor="danger"
                    backgroundColor="card"
                >
                    <Label variant="detailStrong" color="danger">
                        {message}
                    </Label>
                </Block>
            ))}
        </Block>
    );
}
