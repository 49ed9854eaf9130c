from django import template
from django.template import RequestContext
from django.template.defaultfilters import stringfilter

from tarazu.backoffice import counts, formatting
from tarazu.common.money import format_inr
from tarazu.common.phones import format_phone
from tarazu.orders.models import OrderPhoto, PhotoVariant
from tarazu.orders.photo_urls import PhotoUrlBuilder

register = template.Library()

register.filter("count", counts.format_count)
register.filter("day", formatting.format_day)
register.filter("inr", format_inr)
register.filter("items", formatting.format_items)
register.filter("phone", stringfilter(format_phone))
register.filter("quantity", formatting.format_quantity)
register.filter("slot", formatting.format_slot)
register.filter("slot_hours", formatting.format_slot_hours)


@register.simple_tag(takes_context=True)
def build_photo_url(context: RequestContext, photo: OrderPhoto, variant: str) -> str:
    return PhotoUrlBuilder(context.request).build_url(photo.id, PhotoVariant(variant))
