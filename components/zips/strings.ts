import type {Fault} from '../../core/storage/checkedFiles';

export const strings = {
  fault: (fault: Fault): string => `This ZIP ${fault}`,
  notShared: (fault: Fault): string =>
    `This ZIP ${fault}, so it was not shared.`,
};
