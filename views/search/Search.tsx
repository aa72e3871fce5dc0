import debounce from 'lodash-es/debounce';
import {useMemo, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {Message} from '../../components/Message';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import {CHROME, CHROME_TEXT_SCALE, FONTS, TOUCH} from '../../helpers/theme';
import {Results} from './Results';
import {strings} from './strings';

/** Spares a search for each letter of a burst, such as a held delete key. */
const PAUSE_MS = 80;

export const Search: FC = () => {
  const [query, setQuery] = useState('');
  const searchSoon = useMemo(() => debounce(setQuery, PAUSE_MS), []);

  return (
    <Page
      topBar={
        <TopBar>
          <TextInput
            aria-label={strings.search}
            placeholder={strings.search}
            placeholderTextColor={CHROME.muted}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
            onChangeText={searchSoon}
            style={styles.input}
          />
        </TopBar>
      }>
      {query.trim() ? (
        <Results query={query} />
      ) : (
        <Message
          icon="magnify"
          title={strings.promptTitle}
          detail={strings.promptDetail}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: 8,
    color: CHROME.text,
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
});
