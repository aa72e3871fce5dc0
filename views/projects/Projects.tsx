import type {FC} from 'react';
import {Icon} from 'react-native-paper';
import {Action} from '../../components/Action';
import {Footer} from '../../components/Footer';
import {Message} from '../../components/Message';
import {Page} from '../../components/Page';
import {Row} from '../../components/Row';
import {BarIcon, TopBar} from '../../components/TopBar';
import {countOf} from '../../core/model/countOf';
import {atProjectLimit, projectLimitMessage} from '../../core/model/edition';
import {useNavigator} from '../../helpers/navigation';
import {useRoles} from '../../helpers/theme';
import {useStoreSelector} from '../../store/hooks';
import {records} from '../../store/records';
import {selectLimits} from '../../store/settings';
import {ProjectList} from './ProjectList';
import {StrandedImages} from './StrandedImages';
import {strings} from './strings';

export const Projects: FC = () => {
  const {open} = useNavigator();
  const {muted} = useRoles();
  const limits = useStoreSelector(selectLimits);
  const active = records.useProjectsQuery('active').data;
  const archivedCount = records.useProjectsQuery('archived').data?.length ?? 0;
  const full = atProjectLimit(active?.length ?? 0, limits);

  return (
    <Page
      topBar={
        <TopBar title={strings.title} back={false}>
          <BarIcon
            icon="magnify"
            label={strings.search}
            onPress={() => open('Search', {})}
          />
          <BarIcon
            icon="cog-outline"
            label={strings.settings}
            onPress={() => open('Settings', {})}
          />
        </TopBar>
      }
      footer={
        <Footer reason={full && projectLimitMessage(limits)}>
          <Action
            kind="contained"
            icon="plus"
            label={strings.newProject}
            disabled={full || !active}
            onPress={() => open('ProjectEditor', {})}
          />
        </Footer>
      }>
      <StrandedImages />
      <ProjectList
        status="active"
        empty={
          <Message
            icon="thermometer-lines"
            title={archivedCount > 0 ? strings.noneActive : strings.emptyTitle}
            detail={
              archivedCount > 0 ? strings.noneActiveDetail : strings.emptyDetail
            }
          />
        }
        header={
          archivedCount > 0 ? (
            <Row
              title={strings.archivedTitle}
              lines={[countOf(archivedCount, 'project')]}
              leading={
                <Icon source="archive-outline" size={24} color={muted} />
              }
              onPress={() => open('Archived', {})}
            />
          ) : undefined
        }
      />
    </Page>
  );
};
