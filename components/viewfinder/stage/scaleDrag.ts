import clamp from 'lodash-es/clamp';
import type {ScaleGrip} from '../../../core/thermal/fixedScale';
import {dragScale, fixAt} from '../../../core/thermal/fixedScale';
import type {ScaleSetting} from '../../../core/thermal/scale';
import type {Unit} from '../../../core/thermal/units';
import type {Viewfinder} from '../../../core/workspace/viewfinder';

/** From the top of the bar, a third each. */
export const GRIPS: ScaleGrip[] = ['highC', 'level', 'lowC'];

/** Follows a finger on a scale bar, or on the buttons at its ends. */
export class ScaleDrag {
  /** Where the bar lies in the view that takes the touches. */
  bar = {y: 0, height: 1};
  private held?: {grip: ScaleGrip; start: ScaleSetting; y: number};

  constructor(
    private readonly viewfinder: Viewfinder,
    private readonly unit: Unit,
  ) {}

  begin(y: number): void {
    const third = Math.floor(
      ((y - this.bar.y) / this.bar.height) * GRIPS.length,
    );
    this.held = {
      grip: GRIPS[clamp(third, 0, GRIPS.length - 1)],
      start: this.viewfinder.choices.scale,
      y,
    };
  }

  move(y: number): void {
    const {viewfinder, held} = this;
    if (held?.start.mode === 'fix') {
      const wanted = dragScale(
        held.start,
        held.grip,
        (held.y - y) / this.bar.height,
        viewfinder.range,
      );
      viewfinder.choose({scale: fixAt(wanted, viewfinder.range, this.unit)});
    }
  }
}
