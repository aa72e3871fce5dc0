import clamp from 'lodash-es/clamp';
import type {ScaleGrip} from '../../../core/thermal/fixedScale';
import {dragScale, fixAt} from '../../../core/thermal/fixedScale';
import type {ScaleSetting} from '../../../core/thermal/scale';
import type {Unit} from '../../../core/thermal/units';
import type {Viewfinder} from '../../../core/workspace/viewfinder';

/** From the top of the bar, a third each. */
export const GRIPS: ScaleGrip[] = ['highC', 'level', 'lowC'];

/** Follows a finger on a scale bar that is `length` high. */
export class ScaleDrag {
  private held?: {grip: ScaleGrip; start: ScaleSetting};

  constructor(
    private readonly viewfinder: Viewfinder,
    private readonly unit: Unit,
    private readonly length: number,
  ) {}

  begin(y: number): void {
    const third = Math.floor((y / this.length) * GRIPS.length);
    this.held = {
      grip: GRIPS[clamp(third, 0, GRIPS.length - 1)],
      start: this.viewfinder.choices.scale,
    };
  }

  move(down: number): void {
    const {viewfinder, held} = this;
    if (held?.start.mode === 'fix') {
      const wanted = dragScale(
        held.start,
        held.grip,
        -down / this.length,
        viewfinder.range,
      );
      viewfinder.choose({scale: fixAt(wanted, viewfinder.range, this.unit)});
    }
  }
}
