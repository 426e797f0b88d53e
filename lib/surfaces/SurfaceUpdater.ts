type SurfaceUpdaterOptions<Content> = {
  getContent: () => Content;
  applyContent: (content: Content) => Promise<void>;
  onError: (error: unknown) => void;
};

/** Applies the latest content to one surface, one update at a time. A failed update is retried by the next. */
export class SurfaceUpdater<Content> {
  private lastUpdate = Promise.resolve();
  private appliedJson: string | undefined;

  constructor(private readonly options: SurfaceUpdaterOptions<Content>) {}

  /** Skips content equal to the last applied one, unless isForced. Never rejects. */
  update(isForced: boolean): Promise<void> {
    this.lastUpdate = this.lastUpdate.then(() => this.applyLatest(isForced)).catch(this.options.onError);
    return this.lastUpdate;
  }

  private async applyLatest(isForced: boolean): Promise<void> {
    const content = this.options.getContent();
    const json = JSON.stringify(content);
    if (json === this.appliedJson && !isForced) return;
    // A failure can leave the surface partly updated, so that it equals neither content.
    this.appliedJson = undefined;
    await this.options.applyContent(content);
    this.appliedJson = json;
  }
}
