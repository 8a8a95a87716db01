import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Block, IconButton, Label } from '@/components';
import { t } from '@/i18n';
import type { ImportedPdf } from '@/services/database/pdfs';
import { OriginalPage } from './OriginalPage';

const useViewed = create<{ pdf: ImportedPdf; pageNumber: number } | null>(() => null);

export function viewOriginal(pdf: ImportedPdf, pageNumber: number): void {
    useViewed.setState({ pdf, pageNumber }, true);
}

const close = (): void => useViewed.setState(null, true);

/** An imported file as it came, with no ink and no theme, over the whole screen. */
export function OriginalViewer(): ReactNode {
    const viewed = useViewed();
    const insets = useSafeAreaInsets();
    if (!viewed) return null;
    const { pdf, pageNumber } = viewed;
    const turnTo = (page: number): void => viewOriginal(pdf, page);

    return (
        <Modal
            animationType="fade"
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            onRequestClose={close}
        >
            <Block
                flex={1}
                backgroundColor="screen"
                style={{
                    paddingTop: insets.top,
                    paddingBottom: insets.bottom,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                }}
            >
                <Block flexDirection="row" alignItems="center" gap="s" padding="xs" paddingLeft="m">
                    <Label variant="strong" role="heading" numberOfLines={1} flex={1}>
                        {pdf.fileName}
                    </Label>
                    <IconButton icon={X} label={t('common.close')} onPress={close} />
                </Block>
                <Block flex={1} padding="s" backgroundColor="recessed">
                    <OriginalPage filePath={pdf.filePath} pageNumber={pageNumber} onTurn={turnTo} />
                </Block>
                <Block
                    flexDirection="row"
                    alignItems="center"
                    justifyContent="center"
                    gap="m"
                    padding="xs"
                >
                    <IconButton
                        icon={ChevronLeft}
                        label={t('pdf.previousPage')}
                        disabled={pageNumber <= 1}
                        onPress={() => turnTo(pageNumber - 1)}
                    />
                    <Label variant="detailStrong" aria-live="polite">
                        {t('pdf.pageOf', { pageNumber, pageCount: pdf.pageCount })}
                    </Label>
                    <IconButton
                        icon={ChevronRight}
                        label={t('pdf.nextPage')}
                        disabled={pageNumber >= pdf.pageCount}
                        onPress={() => turnTo(pageNumber + 1)}
                    />
                </Block>
            </Block>
        </Modal>
    );
}
