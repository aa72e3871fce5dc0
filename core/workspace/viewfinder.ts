import EventEmitter from 'eventemitter3';
import mapValues from 'lodash-es/mapValues';
import type {Choices} from '../thermal/choices';
import {bulkOf, fixAt} from '../thermal/fixedScale';
import type {Size} from '../thermal/grid';
import type {TemperatureRange} from '../thermal/range';
import type {Readings} from '../thermal/readings';
import type {ScaleMode} from '../thermal/scale';
import {autoEnds} from '../thermal/scale';
import {turnProbe} from '../thermal/turns';
import type {Unit} from '../thermal/units';
import type {Scene} from './aiming/scene';
import type {Analyse, Analysis, Source} from './analyse';

/**
 * What the live screen and Adjust both show and change: a source, the user's
 * choices, and the analysis of the one under the other.
 */
export class Viewfinder {
  analysis: Analysis | null = null;
  /** False for a frozen picture, whose readings must not pass for new ones. */
  isCurrent = false;
  /** Nothing could be drawn, or the screen has lost its graphics context. */
  isPictureLost = false;
  source: Source | null = null;

  private readonly events = new EventEmitter<'change'>();

  constructor(
    private readonly analyse: Analyse,
    readonly range: TemperatureRange,
    public choices: Choices,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  get readings(): Readings | null {
    return this.isCurrent && !this.isPictureLost && this.analysis
      ? this.analysis.readings
      : null;
  }

  /** What there is to aim at, on a picture of that size. */
  sceneAt(size: Size): Scene | null {
    if (!this.analysis || size.width === 0) {
      return null;
    }
    const {subject, places} = this.analysis;
    return {
      grid: subject.grid,
      size,
      peaks: [
        {...places.max!, reads: 'hottest'},
        {...places.min!, reads: 'coldest'},
      ],
    };
  }

  show(source: Source | null, isCurrent = true): void {
    if (source !== this.source || isCurrent !== this.isCurrent) {
      this.source = source;
      this.isCurrent = isCurrent;
      this.refresh();
    }
  }

  setPictureLost(isLost: boolean): void {
    this.isPictureLost = isLost;
    this.refresh();
  }

  choose(change: Partial<Choices>): void {
    this.choices = {...this.choices, ...change};
    this.refresh();
  }

  /** FIX brings back the user's last values, and starts from `fit` without any. */
  setScaleMode(mode: ScaleMode, unit: Unit): void {
    const {scale} = this.choices;
    if (scale.mode === mode) {
      return;
    }
    if (scale.mode === 'fix') {
      this.choose({scale: {mode: 'auto', lastFixed: scale}});
    } else if (scale.lastFixed) {
      this.choose({scale: scale.lastFixed});
    } else {
      this.fit(unit);
    }
  }

  /** Sets FIX to the bulk of what is in view. */
  fit(unit: Unit): void {
    if (this.analysis) {
      const {frame} = this.analysis;
      const bulk = bulkOf(frame.grid, autoEnds(frame, this.range));
      this.choose({scale: fixAt(bulk, this.range, unit)});
    }
  }

  /** A quarter turn clockwise. Each point stays on its pixels. */
  turn(): void {
    if (this.analysis) {
      const {grid} = this.analysis.subject;
      const {points, lastReference, quarterTurns} = this.choices;
      this.choose({
        points: mapValues(points, probe => turnProbe(grid, probe!, 1)),
        lastReference: lastReference && turnProbe(grid, lastReference, 1),
        quarterTurns: (quarterTurns + 1) % 4,
      });
    }
  }

  // Frames and taps come from outside React, where a throw would close the app.
  private refresh(): void {
    try {
      this.analysis = this.source && this.analyse(this.source, this.choices);
    } catch (error) {
      console.warn(error);
      this.analysis = null;
      this.isPictureLost = true;
    }
    this.events.emit('change');
  }
}
