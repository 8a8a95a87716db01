/** A known reason why the app can't start here. */
export class ObstacleError extends Error {
    constructor(readonly obstacle: 'inUse' | 'noWebGl' | 'insecure') {
        super(obstacle);
    }
}
