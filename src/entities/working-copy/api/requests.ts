import type { AxiosRequestConfig } from 'axios'
import type { ApiSchemas } from '@/shared/api'

type FormFields = ApiSchemas['FormRequest']['fields']

// The server answers each of these requests with the item's working copy. `useWorkingCopyRequest` sends them.

export function buildDetailsRequest(
  collateralId: string,
  details: ApiSchemas['CollateralDetails'],
): AxiosRequestConfig {
  return { method: 'put', url: `/collateral/${collateralId}/draft/details`, data: details }
}

export function buildSlideRequest(
  collateralId: string,
  slideIndex: number,
  annotations: ApiSchemas['SlideAnnotations'],
): AxiosRequestConfig {
  return { method: 'put', url: `/collateral/${collateralId}/draft/slides/${slideIndex}`, data: annotations }
}

export function buildNewFormRequest(id: string, title: string, fields: FormFields): AxiosRequestConfig {
  return { method: 'post', url: '/collateral/forms', data: { id, title, fields } }
}

export function buildFormFieldsRequest(collateralId: string, fields: FormFields): AxiosRequestConfig {
  return { method: 'put', url: `/collateral/${collateralId}/draft/form`, data: { fields } }
}

export function buildPublishRequest(collateralId: string): AxiosRequestConfig {
  return { method: 'post', url: `/collateral/${collateralId}/publish` }
}

export function buildRepublishRequest(collateralId: string, version: number): AxiosRequestConfig {
  return { method: 'post', url: `/collateral/${collateralId}/versions/${version}/republish` }
}

export function buildArchiveRequest(collateralId: string): AxiosRequestConfig {
  return { method: 'post', url: `/collateral/${collateralId}/archive` }
}
