import { useState, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import { Block, Spinner } from '@/components';
import { t } from '@/i18n';
import { mediaPath } from '@/services/files';
import { nativeUri } from '@/services/files/disk';
import type { OriginalPageProps } from './originalPageProps';
import { PageFailure } from './PageFailure';

const FIT_WHOLE_PAGE = 2;

/** A page of a file, as the system's own PDF viewer shows it. */
export function OriginalPage({ filePath, pageNumber, onTurn }: OriginalPageProps): ReactNode {
    const [failed, setFailed] = useState(false);
    // Android loads the file again at each change of `page`, so a swipe is not handed back to it.
    const [shown, setShown] = useState({ asked: pageNumber, reached: pageNumber, jumps: 0 });
    if (pageNumber !== shown.reached) {
        setShown({ asked: pageNumber, reached: pageNumber, jumps: shown.jumps + 1 });
    }

    if (failed) return <PageFailure cause={t('pdf.faults.pageDamaged')} />;
    return (
        <Block
            flex={1}
            accessible
            role="img"
            aria-label={t('pdf.pageImage', { pageNumber })}
            style={{ pointerEvents: onTurn ? 'auto' : 'none' }}
        >
            <Pdf
                key={shown.jumps}
                source={{ uri: nativeUri(mediaPath(filePath)) }}
                page={shown.asked}
                horizontal
                enablePaging
                fitPolicy={FIT_WHOLE_PAGE}
                renderActivityIndicator={() => <Spinner />}
                onPageChanged={(reached) => {
                    if (!onTurn) return;
                    setShown({ ...shown, reached });
                    onTurn(reached);
                }}
                onError={() => setFailed(true)}
                style={{ flex: 1, backgroundColor: 'transparent' }}
            />
        </Block>
    );
}
