import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { getCartridge, getLoad } from '../../../domain/loads/library';
import { isCustomLoad, type Load } from '../../../domain/loads/load';
import { getSearchIndex } from '../../../domain/loads/search';
import { formatCount } from '../../../domain/units/format';
import type { EditorScreenProps } from '../../../routes';
import { useSnapshot } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Divider, ListRow } from '../../../ui/ListRow';
import { StackScreen } from '../../../ui/Screen';
import { SectionTitle } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useIsKeyboardVisible } from '../../../ui/useIsKeyboardVisible';
import { useDraftLoad, useRifleEditor } from '../rifleEditorContext';
import { LoadRow } from './LoadRow';
import { MakerFilter } from './MakerFilter';
import { buildPickerContent, type PickerItem } from './pickerItems';
import { SearchField } from './SearchField';

/** The cartridges of the stored rifles and of the draft. */
function useOwnCartridgeIds(draftLoad: Load | null): string[] {
  const { rifles, customLoads } = useSnapshot((snapshot) => snapshot.data);
  return useMemo(() => {
    const loads = [draftLoad, ...rifles.map(({ loadRef }) => getLoad(loadRef, customLoads))];
    return [
      ...new Set(loads.flatMap((load) => (load && !isCustomLoad(load) ? [load.cartridgeId] : []))),
    ];
  }, [customLoads, draftLoad, rifles]);
}

/** Lists the cartridges, or with `cartridgeId` that cartridge's loads. Both levels search. */
export function LoadPickerScreen({
  navigation,
  route,
}: EditorScreenProps<'LoadPicker'>): ReactElement {
  const { cartridgeId } = route.params;
  const { selectLoad } = useRifleEditor();
  const draftLoad = useDraftLoad();
  const ownCartridgeIds = useOwnCartridgeIds(draftLoad);
  const customLoads = useSnapshot(({ data }) => data.customLoads);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');
  const [maker, setMaker] = useState<string | null>(null);
  const text = useDeferredValue(query);
  const { items, loadCountsByMaker } = useMemo(
    () => buildPickerContent({ text, maker, cartridgeId, ownCartridgeIds, customLoads }),
    [text, maker, cartridgeId, ownCartridgeIds, customLoads],
  );

  const listRef = useRef<FlatList<PickerItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [text, maker]);
  // The index is built after the screen has opened and before the first keystroke.
  useEffect(() => navigation.addListener('transitionEnd', getSearchIndex), [navigation]);

  const handleSelect = useCallback(
    (load: Load) => {
      Keyboard.dismiss();
      selectLoad(load);
      navigation.popTo('RifleForm');
    },
    [navigation, selectLoad],
  );

  function openCartridge(id: string): void {
    Keyboard.dismiss();
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) navigation.push('LoadPicker', { cartridgeId: id });
  }

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionTitle title={item.title} />
          </View>
        );
      case 'customLoads':
        return (
          <ListRow
            icon="pencil-outline"
            title="My loads"
            subtitle={formatCount(customLoads.length, 'load')}
            onPress={() => navigation.navigate('CustomLoads')}
          />
        );
      case 'cartridge':
        return (
          <ListRow
            title={item.cartridge.name}
            accessory={
              <View style={layout.row}>
                <Text variant="detail" maxFontSizeMultiplier={1.2}>
                  {formatCount(item.loadCount, 'load')}
                </Text>
                <Icon name="chevron-right" color="textMuted" />
              </View>
            }
            onPress={() => openCartridge(item.cartridge.id)}
            style={styles.cartridge}
          />
        );
      case 'load':
        return (
          <LoadRow
            load={item.load}
            isSelected={item.load === draftLoad}
            showsCartridge={!cartridgeId}
            onSelect={handleSelect}
          />
        );
    }
  }

  const enterButton = (
    <Button
      icon="pencil-outline"
      label="Enter my own"
      onPress={() => navigation.navigate('CustomLoadForm', { cartridgeId })}
    />
  );
  return (
    <StackScreen
      title={cartridgeId ? getCartridge(cartridgeId).name : 'Choose a load'}
      // The results need the room that the keyboard leaves.
      footer={(!isKeyboardVisible || items.length === 0) && enterButton}
    >
      <View style={styles.filters}>
        <SearchField
          query={query}
          onChange={setQuery}
          placeholder={
            cartridgeId ? 'Search maker, bullet or weight' : 'Cartridge, maker, bullet or weight'
          }
        />
        {loadCountsByMaker && (maker || loadCountsByMaker.size > 1) ? (
          <MakerFilter loadCountsByMaker={loadCountsByMaker} maker={maker} onChange={setMaker} />
        ) : null}
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={maker ? `No ${maker} load matches` : 'No load matches'}
          message="Try fewer words, or enter the figures from your box."
        />
      ) : (
        <FlatList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          ItemSeparatorComponent={Divider}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={layout.fill}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { padding: spacing.lg, paddingTop: 0, paddingBottom: spacing.xs, gap: spacing.xs },
  heading: { padding: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  cartridge: { minHeight: 52 },
});
