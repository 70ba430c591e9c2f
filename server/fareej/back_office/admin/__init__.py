from fareej.back_office.admin import amenities, communities, feedback, money, people, units

__all__ = ["amenities", "communities", "feedback", "money", "people", "units"]
