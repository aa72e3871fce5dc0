import type {CameraError} from './camera';
import {disconnectedError} from './camera';

/** The calls that a camera has yet to answer, so that a disconnect can end them. */
export class PendingCalls {
  private readonly rejecters = new Set<(error: CameraError) => void>();

  /**
   * Answers with `finish` once `work` is done, or with `failed` if it fails.
   * Neither runs if the call was ended first.
   */
  after<T, Answer>(
    work: Promise<T>,
    finish: (result: T) => Answer,
    failed: (error: unknown) => unknown = error => error,
  ): Promise<Answer> {
    return new Promise((resolve, reject) => {
      this.rejecters.add(reject);
      work
        .then(
          result => this.rejecters.delete(reject) && resolve(finish(result)),
          error => this.rejecters.delete(reject) && reject(failed(error)),
        )
        .catch(reject);
    });
  }

  endAll(): void {
    this.rejecters.forEach(reject => reject(disconnectedError()));
    this.rejecters.clear();
  }
}
