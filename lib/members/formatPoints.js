export function formatPoints({ t, formatCount }, points) {
  return t('members.pointCount', { count: points, points: formatCount(points) });
}
