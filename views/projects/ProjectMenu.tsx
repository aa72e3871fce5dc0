import {MenuView} from '@react-native-menu/menu';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {useConfirm} from '../../components/useConfirm';
import type {ProjectSummary} from '../../core/model/project';
import {TOUCH, useRoles} from '../../helpers/theme';
import {useStoreDispatch} from '../../store/hooks';
import {announce} from '../../store/notice';
import {records} from '../../store/records';
import {strings} from './strings';
import {useArchiving} from './useArchiving';

export const ProjectMenu: FC<{project: ProjectSummary}> = ({project}) => {
  const {id, name} = project;
  const dispatch = useStoreDispatch();
  const {muted} = useRoles();
  const [ask, dialog] = useConfirm();
  const [deleteProject] = records.useDeleteProjectMutation();
  const archiving = useArchiving(project);
  const title = strings.deleteTitle(name);
  const message = strings.deleteMessage(project);

  const remove = async () => {
    const {error} = await deleteProject(id);
    if (!error) {
      dispatch(announce(strings.deleted));
    }
  };

  return (
    <>
      <MenuView
        actions={[
          {id: 'move', title: archiving.label},
          {
            id: 'delete',
            title: strings.delete,
            attributes: {destructive: true},
          },
        ]}
        onPressAction={({nativeEvent}) =>
          nativeEvent.event === 'move'
            ? archiving.toggle()
            : ask(remove, {title, message})
        }>
        <View
          accessible
          accessibilityRole="button"
          accessibilityLabel={strings.menu(name)}
          style={styles.trigger}>
          <Icon source="dots-vertical" size={24} color={muted} />
        </View>
      </MenuView>
      {dialog}
    </>
  );
};

const styles = StyleSheet.create({
  trigger: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
