import EventEmitter from 'eventemitter3';
import clamp from 'lodash-es/clamp';
import mapValues from 'lodash-es/mapValues';
import omit from 'lodash-es/omit';
import type {Choices} from '../thermal/choices';
import {bulkOf, fixAt} from '../thermal/fixedScale';
import type {Point} from '../thermal/grid';
import {CENTRE} from '../thermal/grid';
import type {PointName} from '../thermal/points';
import type {TemperatureRange} from '../thermal/range';
import type {Readings} from '../thermal/readings';
import type {ScaleMode} from '../thermal/scale';
import {autoEnds} from '../thermal/scale';
import {turnProbe} from '../thermal/turns';
import type {Unit} from '../thermal/units';
import type {Analyse, Analysis, Source} from './analyse';

/**
 * What the live screen and Adjust both show and change: a source, the user's
 * choices, and the analysis of the one under the other.
 */
export class Viewfinder {
  analysis: Analysis | null = null;
  /** False for a frozen picture, whose readings must not pass for new ones. */
  isCurrent = false;
  /** The screen has lost its graphics context, and shows no picture. */
  isPictureLost = false;
  /** The point that was last added or moved, which a tap elsewhere fetches. */
  activePoint: PointName = 'spot';
  /** A finger is dragging the active point. */
  isDragging = false;

  private source: Source | null = null;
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

  show(source: Source | null, isCurrent = true): void {
    if (source !== this.source || isCurrent !== this.isCurrent) {
      this.source = source;
      this.isCurrent = isCurrent;
      this.refresh();
    }
  }

  setPictureLost(isLost: boolean): void {
    this.isPictureLost = isLost;
    this.events.emit('change');
  }

  choose(change: Partial<Choices>): void {
    this.choices = {...this.choices, ...change};
    if (!this.choices.points[this.activePoint]) {
      this.activePoint = 'spot';
    }
    this.refresh();
  }

  movePoint(name: PointName, to: Point, isDragging = false): void {
    this.activePoint = name;
    this.isDragging = isDragging;
    const point = {x: clamp(to.x, 0, 1), y: clamp(to.y, 0, 1)};
    this.choose({points: {...this.choices.points, [name]: point}});
  }

  /** A new point starts beside the spot, on the side with more room. */
  togglePoint(name: Exclude<PointName, 'spot'>): void {
    const {points} = this.choices;
    const {x, y} = this.analysis?.places.spot ?? CENTRE;
    if (points[name]) {
      this.choose({points: omit(points, name)});
    } else {
      this.movePoint(name, {x: x < 0.5 ? x + 0.25 : x - 0.25, y});
    }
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

  /** A quarter turn clockwise. Each point stays on its pixel. */
  turn(): void {
    if (this.analysis) {
      const {grid} = this.analysis.subject;
      const {points, quarterTurns} = this.choices;
      this.choose({
        points: mapValues(points, probe => turnProbe(grid, probe!, 1)),
        quarterTurns: (quarterTurns + 1) % 4,
      });
    }
  }

  private refresh(): void {
    this.analysis = this.source && this.analyse(this.source, this.choices);
    this.events.emit('change');
  }
}
