import {
  StackActions,
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { SectionList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TabParamList } from '../../navigation/routes';
import { motion, spacing } from '../../styles/theme';
import type { PlanItem, PlanSection } from './usePlanSections';

/** Returns a function that opens Plan at the program, test or topic with the id `addedId`. */
export function useOpenPlanAtItem(): (addedId: string | undefined) => void {
  const navigation = useNavigation();
  return (addedId) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Plan', params: { addedId } }));
}

/** Returns the props that make Plan's list scroll once to the route's `addedId`. */
export function useScrollToAddedItem(sections: PlanSection[]) {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Plan'>>();
  const addedId = useRoute<RouteProp<TabParamList, 'Plan'>>().params?.addedId;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<SectionList<PlanItem, PlanSection>>(null);
  const isAdded = ({ key }: PlanItem) => key === addedId;
  const sectionIndex = sections.findIndex(({ data }) => data.some(isAdded));
  const rowIndex = sections[sectionIndex]?.data.findIndex(isAdded);

  useEffect(() => {
    if (!isFocused || rowIndex === undefined) return;
    // The list measures its rows while the previous screen animates out.
    const timeout = setTimeout(() => {
      // Index 0 of a section is its header, which stays in view above the first row.
      const itemIndex = rowIndex === 0 ? 0 : rowIndex + 1;
      listRef.current?.scrollToLocation({
        sectionIndex,
        itemIndex,
        viewOffset: spacing.sm,
        animated: !isMotionReduced,
      });
      navigation.setParams({ addedId: undefined });
    }, motion.durationMs);
    return () => clearTimeout(timeout);
  }, [isFocused, isMotionReduced, navigation, rowIndex, sectionIndex]);

  /** Estimates the offset of a row that the list has not measured. */
  function scrollToEstimate(row: { index: number; averageItemLength: number }): void {
    const y = row.index * row.averageItemLength;
    listRef.current?.getScrollResponder()?.scrollTo({ y, animated: !isMotionReduced });
  }

  return { ref: listRef, onScrollToIndexFailed: scrollToEstimate };
}
