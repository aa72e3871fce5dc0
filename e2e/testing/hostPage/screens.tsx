import {MenuView} from '@react-native-menu/menu';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {Button, Dialog, PaperProvider, Portal, Text} from 'react-native-paper';

const AT_RIGHT = {alignSelf: 'flex-end'} as const;

const Level = ({componentId, level = 1}) => {
  const [heard, setHeard] = useState([]);
  const [asking, setAsking] = useState(false);
  const hear = event => setHeard(before => [...before, event]);
  useEffect(
    () =>
      Navigation.events().registerComponentListener(
        {
          componentDidAppear: () => hear('appear'),
          componentDidDisappear: () => hear('disappear'),
          navigationButtonPressed: ({buttonId}) => hear(buttonId),
        },
        componentId,
      ).remove,
    [componentId],
  );
  const actions = {
    Push: () =>
      Navigation.push(componentId, {
        component: {name: 'Level', passProps: {level: level + 1}},
      }),
    Pop: () => Navigation.pop(componentId),
    Guard: () =>
      Navigation.mergeOptions(componentId, {
        hardwareBackButton: {popStackOnPress: false},
      }),
    Ask: () => setAsking(true),
  };
  return (
    <>
      <Text role="heading">{`Level ${level}: ${heard.join(' ')}`}</Text>
      <MenuView
        style={AT_RIGHT}
        actions={[{id: 'archived', title: 'Archive'}]}
        onPressAction={({nativeEvent}) => hear(nativeEvent.event)}>
        <View accessibilityRole="button">
          <Text>More</Text>
        </View>
      </MenuView>
      {Object.entries(actions).map(([label, onPress]) => (
        <Button key={label} onPress={onPress}>
          {label}
        </Button>
      ))}
      <Portal>
        <Dialog visible={asking} onDismiss={() => setAsking(false)}>
          <Dialog.Title>Sure?</Dialog.Title>
        </Dialog>
      </Portal>
    </>
  );
};

export const registerScreens = () => {
  Navigation.registerComponent('Level', () => props => (
    <PaperProvider>
      <Level {...props} />
    </PaperProvider>
  ));
  Navigation.events().registerAppLaunchedListener(() =>
    Navigation.setRoot({
      root: {stack: {children: [{component: {name: 'Level'}}]}},
    }),
  );
};
