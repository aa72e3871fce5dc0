import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {
  fixedScaleSchema,
  scaleQuantities,
} from '../../../core/thermal/fixedScale';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {NumberField} from '../../forms/NumberField';
import {useChoice, useViewfinder} from '../context';
import {strings} from '../strings';
import {Sheet} from './Sheet';
import {useSheetForm} from './useSheetForm';

export const ScaleSheet: FC<{onClose: () => void}> = ({onClose}) => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const scale = useChoice('scale');
  const schema = fixedScaleSchema(viewfinder.range, unit);
  const {lowC, highC} = scale.mode === 'fix' ? scale : viewfinder.range;
  const {form, ...actions} = useSheetForm({lowC, highC}, schema, {
    settle: (entries, opening) =>
      schema.isValidSync(entries) ? schema.cast(entries) : opening,
    apply: settled => viewfinder.choose({scale: {mode: 'fix', ...settled}}),
  });

  return (
    <Sheet title={strings.fixedScale} onClose={onClose} {...actions}>
      <FormikProvider value={form}>
        {Object.entries(scaleQuantities(viewfinder.range)).map(
          ([end, quantity]) => (
            <NumberField
              key={end}
              name={`entries.${end}`}
              quantity={quantity}
              unit={unit}
            />
          ),
        )}
      </FormikProvider>
    </Sheet>
  );
};
