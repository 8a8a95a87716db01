import type { SkImage } from '@shopify/react-native-skia';
import type { Lease, PageAssets } from '@/page/paint/pictures';
import { leaseCut } from './cutImages';
import { boundsOfCut, cutsCovering } from './cuts';
import { lookAhead } from './lookAhead';

export const loadPrint: PageAssets['print'] = async (page, { region, scale, signal }) => {
    const cuts = cutsCovering(page, region, scale);
    const leases: Lease<SkImage>[] = [];
    const release = (): void => leases.forEach((lease) => lease.release());
    try {
        for (const cut of cuts) leases.push(await leaseCut(page, cut, signal));
    } catch (error) {
        release();
        throw error;
    }
    // Only a page that is on screen is asked for in parts. Previews and exports take it whole.
    if (region.right < page.width || region.bottom < page.height) lookAhead(page, scale);
    const value = cuts.map((cut, i) => ({
        image: leases[i]!.value,
        bounds: boundsOfCut(cut, scale),
    }));
    return { value, release };
};
