export const inspectionKeys = {
  list: (siteId) => ['site', siteId, 'inspections'],
  detail: (siteId, id) => ['site', siteId, 'inspection', id]
}

const ALL_LISTS = { predicate: ({ queryKey }) => queryKey[2] === 'inspections' }

function omitRecord(pages, id) {
  return pages.map((page) => ({ ...page, items: page.items.filter((record) => record.id !== id) }))
}

export function listRecords(listData) {
  return listData?.pages.flatMap((page) => page.items) ?? []
}

/** Caches a record that the server has just stored, so it stays listed even if the refetch fails. */
export async function cacheInspection(queryClient, record) {
  const queryKey = inspectionKeys.list(record.siteId)
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(inspectionKeys.detail(record.siteId, record.id), record)
  queryClient.setQueryData(queryKey, (listData) => {
    if (!listData) return undefined
    const [firstPage, ...otherPages] = omitRecord(listData.pages, record.id)
    return { ...listData, pages: [{ ...firstPage, items: [record, ...firstPage.items] }, ...otherPages] }
  })
  queryClient.invalidateQueries({ queryKey })
}

export function evictInspection(queryClient, id) {
  queryClient.setQueriesData(
    ALL_LISTS,
    (listData) => listData && { ...listData, pages: omitRecord(listData.pages, id) }
  )
  queryClient.invalidateQueries(ALL_LISTS)
}
