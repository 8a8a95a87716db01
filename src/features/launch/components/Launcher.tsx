import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Block, Notice, Spinner } from '@/components';
import { t } from '@/i18n';
import { LibraryTooNewError } from '@/services/database/migrations';
import { restart } from '../utils/host';
import { launch } from '../utils/launch';
import { ObstacleError } from '../utils/obstacle';

void preventAutoHideAsync();

interface Progress {
    launched: boolean;
    failure: Error | null;
}

function obstacleOf({
    launched,
    failure,
}: Progress): ObstacleError['obstacle'] | 'tooNew' | 'unopened' | 'crashed' {
    if (failure instanceof ObstacleError) return failure.obstacle;
    if (failure instanceof LibraryTooNewError) return 'tooNew';
    return launched ? 'crashed' : 'unopened';
}

/** Shows the app once its library is open, or else why not. A class, to catch render errors too. */
export class Launcher extends Component<{ children: ReactNode }, Progress> {
    override state: Progress = { launched: false, failure: null };

    static getDerivedStateFromError(failure: Error): Partial<Progress> {
        return { failure };
    }

    override componentDidMount(): void {
        this.start();
    }

    private start = (): void => {
        this.setState({ failure: null });
        if (this.state.launched) return;
        launch()
            .then(
                () => this.setState({ launched: true }),
                (failure) => this.setState({ failure }),
            )
            .finally(hide);
    };

    private content(): ReactNode {
        const { launched, failure } = this.state;
        if (!failure) return launched ? this.props.children : <Spinner />;
        const obstacle = obstacleOf(this.state);
        return (
            <Notice
                icon={TriangleAlert}
                title={t(`launch.obstacle.${obstacle}.title`)}
                message={t(`launch.obstacle.${obstacle}.message`, { cause: failure.message })}
                action={{ label: t('common.retry'), onPress: () => restart(this.start) }}
            />
        );
    }

    override render(): ReactNode {
        return (
            <Block flex={1} backgroundColor="screen">
                {this.content()}
            </Block>
        );
    }
}
